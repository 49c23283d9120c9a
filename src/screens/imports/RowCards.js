import {Row, Text} from '../../components/basics';
import Card from '../../components/cards/Card';
import DetailCard from '../../components/cards/DetailCard';
import {describeFailure} from '../../translations/describeFailure';
import {translateStoredText} from '../../translations/translateStoredText';
import {useText} from '../../translations/useText';

const WORDS = {
  event: value => `eventType.${value}`,
  role: value => `role.${value}`,
  status: value => `state.${value}`,
  pensionScheme: value => `pensionScheme.${value}`,
  word: value => `imports.word.${value}`,
};

function spellOut({value, format: shape}, {t, format}) {
  return shape in WORDS
    ? t(WORDS[shape](value))
    : (format[shape]?.(value) ?? translateStoredText(t, String(value)));
}

/** A row as the server read it, with its dates spelled out. */
export function SampleCard({sample: {row, fullName, values}}) {
  const text = useText();
  const {t} = text;
  return (
    <DetailCard
      title={[t('imports.row', {row}), fullName].filter(Boolean).join(' · ')}
      rows={values.map(cell => ({
        label: t(`imports.column.${cell.name}`),
        value: spellOut(cell, text),
      }))}
    />
  );
}

export function ErrorCard({error}) {
  const {t} = useText();
  const {row, column, value} = error;
  return (
    <Card gap="xs" p="m" borderLeftWidth={4} borderLeftColor="error">
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="m">
        <Text variant="cardTitle">{t('imports.row', {row})}</Text>
        <Text variant="subtitle" flexShrink={1}>
          {value
            ? t('common.labelled', {label: column, value})
            : column && t('imports.inColumn', {column})}
        </Text>
      </Row>
      <Text>{describeFailure(t, error)}</Text>
    </Card>
  );
}
