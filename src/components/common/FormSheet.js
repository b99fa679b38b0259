import BottomSheet from './BottomSheet';
import SubmitButton from './SubmitButton';

const FormSheet = ({ form, submitLabel, submitVariant, ...sheetProps }) => (
  <BottomSheet
    isDirty={form.dirty}
    footer={
      <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
    }
    {...sheetProps}
  />
);

export default FormSheet;
