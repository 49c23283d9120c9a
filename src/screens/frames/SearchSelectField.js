import {useState} from 'react';
import {Box} from '../../components/basics';
import Sheet from '../../components/bottomSheets/Sheet';
import PickerField from '../../components/inputs/PickerField';
import SearchField from '../../components/inputs/SearchField';
import MenuRow from '../../components/lists/MenuRow';
import PagedList from '../../components/lists/PagedList';
import {useSearch} from '../../hooks/useSearch';
import {useText} from '../../translations/useText';

/**
 * Picks one record's id from a list on the server that may be long. `describe(record)`
 * gives {label, description}; `firstLabel` names the starting value; `noneLabel` offers no record.
 */
export default function SearchSelectField({
  url,
  params,
  searchLabel,
  describe,
  firstLabel,
  noneLabel,
  value,
  onChange,
  ...field
}) {
  const {t} = useText();
  const [open, setOpen] = useState(false);
  const [label, setLabel] = useState(firstLabel);
  const {search, ...found} = useSearch(open ? url : null, params);

  function row(record, description, first) {
    function choose() {
      setOpen(false);
      setLabel(description.label);
      onChange(record?.id ?? null, record);
    }
    return (
      <MenuRow
        {...description}
        first={first}
        chosen={(record?.id ?? null) === (value || null)}
        onPress={choose}
      />
    );
  }
  return (
    <>
      <PickerField
        {...field}
        text={value ? label : noneLabel}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        contentHeight={520}>
        <Box px="l" pt="m">
          <SearchField {...search} label={searchLabel} />
        </Box>
        <PagedList
          {...found}
          gap="none"
          header={noneLabel && row(null, {label: noneLabel}, true)}
          renderItem={(record, index) =>
            row(record, describe(record), index === 0 && !noneLabel)
          }
          empty={{text: t('common.nothingMatches')}}
        />
      </Sheet>
    </>
  );
}
