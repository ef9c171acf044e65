import type { SlabParams } from '../../../utils/api/generated/types.gen';
import type { SlabForm } from '../../../utils/job/forms/slab/slabForm';

export interface SectionProps {
  form: SlabForm;
  /** The slab as entered. See DraftReading. */
  params: SlabParams;
  onChange: (form: SlabForm) => void;
}

export interface ListSectionProps extends SectionProps {
  onRemove: (form: SlabForm, entryName: string) => void;
}
