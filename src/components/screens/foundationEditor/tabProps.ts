import type { FoundationParams } from '../../../utils/api/generated/types.gen';
import type {
  FoundationForm,
  LayoutForm,
} from '../../../utils/job/forms/foundation/foundationForm';

export interface TabProps {
  form: FoundationForm;
  onChange: (form: FoundationForm) => void;
}

export interface LayoutProps {
  layout: LayoutForm;
  /** The foundation as entered. See DraftReading. */
  params: FoundationParams;
  onChange: (layout: LayoutForm) => void;
  /** As `onChange`, and offers to undo the removal of `entryName`. */
  onRemove: (layout: LayoutForm, entryName: string) => void;
}
