import {memo, useState} from 'react';
import OptionsSheet from '../bottomSheets/OptionsSheet';
import PickerField from './PickerField';

/** `options` are {value, label, description?, icon?}. */
export default memo(function SelectField({options, value, onChange, ...field}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <OptionsSheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        options={options}
        chosen={{value}}
        onChoose={onChange}
      />
    </>
  );
});
