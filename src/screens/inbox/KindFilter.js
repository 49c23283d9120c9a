import {SUBMISSION_KINDS} from '@sevabahi/rules/submissions.js';
import {useWindowDimensions} from 'react-native';
import {Row, Text} from '../../components/basics';
import FilterButton from '../../components/buttons/FilterButton';
import Toolbar from '../../components/lists/Toolbar';
import {useText} from '../../translations/useText';
import {KINDS} from '../applications/kinds';

const COUNTS_WIDTH = 150;

/** Filters by kind. Given `counts`, it says how many of each are waiting. */
export default function KindFilter({counts, value, onChange}) {
  const {t} = useText();
  const {fontScale} = useWindowDimensions();
  const options = [...Object.keys(KINDS), ...SUBMISSION_KINDS].map(kind => ({
    value: kind,
    label: t(`inbox.kind.${kind}`),
    description: counts && t('inbox.kindWaiting', {total: counts[kind] ?? 0}),
  }));
  const waiting = options.filter(option => counts?.[option.value]);
  return (
    <Toolbar>
      <Row
        flexBasis={COUNTS_WIDTH * fontScale}
        flexGrow={1}
        flexShrink={1}
        flexWrap="wrap"
        columnGap="m"
        py="xs">
        {waiting.map(option => (
          <Text key={option.value} variant="subtitle">
            {option.label} <Text variant="strong">{counts[option.value]}</Text>
          </Text>
        ))}
      </Row>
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
