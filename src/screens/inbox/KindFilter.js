import {SUBMISSION_KINDS} from '@sevabahi/rules/submissions.js';
import {memo} from 'react';
import {Row} from '../../components/basics';
import FilterButton from '../../components/buttons/FilterButton';
import SmallButton from '../../components/buttons/SmallButton';
import Toolbar from '../../components/lists/Toolbar';
import {useText} from '../../translations/useText';
import {KINDS} from '../applications/kinds';

/** Filters by kind: one button for each kind in `counts`, or a sheet of every kind without it. */
export default memo(function KindFilter({counts, value, onChange}) {
  const {t} = useText();
  const options = [...Object.keys(KINDS), ...SUBMISSION_KINDS].map(kind => ({
    value: kind,
    label: t(`inbox.kind.${kind}`),
  }));
  if (!counts) {
    return (
      <Toolbar>
        <FilterButton
          title={t('inbox.filter')}
          allLabel={t('inbox.allKinds')}
          options={options}
          value={value}
          onChange={onChange}
        />
      </Toolbar>
    );
  }
  const countedOptions = options
    .filter(option => counts[option.value] || option.value === value)
    .map(option => ({
      ...option,
      label: t('inbox.withCount', {
        label: option.label,
        total: counts[option.value] ?? 0,
      }),
    }));
  if (countedOptions.length === 0) {
    return null;
  }
  return (
    <Row
      role="radiogroup"
      aria-label={t('inbox.filter')}
      flexWrap="wrap"
      columnGap="s">
      {[{label: t('common.all')}, ...countedOptions].map(option => (
        <SmallButton
          key={option.value ?? 'all'}
          role="radio"
          aria-checked={option.value === value}
          active={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
});
