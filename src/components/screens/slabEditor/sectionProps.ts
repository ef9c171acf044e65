import type { SlabParams } from '../../../utils/api/generated/types.gen';
import type { SlabForm } from '../../../utils/job/forms/slab/slabForm';

export interface SectionProps {
  form: SlabForm;
  /** The slab as entered. See DraftReading. */
  params: SlabParams;
  onChange: (form: SlabForm) => void;
}
