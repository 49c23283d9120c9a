import {useState} from 'react';
import {useText} from '../../translations/useText';
import OptionsSheet from '../bottomSheets/OptionsSheet';
import SmallButton from './SmallButton';

/** Shows a list's filter, and opens a sheet to change it. No `value` means everything. */
export default function FilterButton({
  title,
  allLabel,
  options,
  value,
  onChange,
}) {
  const {t} = useText();
  const [open, setOpen] = useState(false);
  const choices = [
    {value: undefined, label: allLabel ?? t('common.all')},
    ...options,
  ];
  const {label} = choices.find(choice => choice.value === value);
  return (
    <>
      <SmallButton
        icon="filter-variant"
        label={label}
        aria-label={t('common.labelled', {label: title, value: label})}
        active={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <OptionsSheet
        open={open}
        onClose={() => setOpen(false)}
        title={title}
        options={choices}
        chosen={{value}}
        onChoose={onChange}
      />
    </>
  );
}
