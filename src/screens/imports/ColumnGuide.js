import {Row, Text} from '../../components/basics';
import SmallButton from '../../components/buttons/SmallButton';
import Note, {FailureNote} from '../../components/cards/Note';
import {useFiles} from '../../hooks/useFiles';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {spellOut} from '../audit/changedFields';

/** The headers that a kind of file takes, which are English in every language, and its template. */
export default function ColumnGuide({kind}) {
  const {t} = useText();
  const url = `/admin/import-kinds/${kind}`;
  const columns = useRecord(url).data?.columns ?? [];
  const {share, busy, failure} = useFiles();

  function namesLine(label, required) {
    const names = columns
      .filter(column => column.required === required)
      .map(({name}) => spellOut(name));
    return (
      names.length > 0 && (
        <Text>
          <Text variant="strong">{label}: </Text>
          {names.join(', ')}
        </Text>
      )
    );
  }
  return (
    <>
      <Note text={t(`imports.kind.${kind}.guide`)}>
        <Row>
          <SmallButton
            icon="share-variant-outline"
            label={t('imports.template')}
            disabled={Boolean(busy)}
            onPress={() => share(`${url}/template.csv`, `${kind}-template.csv`)}
          />
        </Row>
        {namesLine(t('imports.neededColumns'), true)}
        {namesLine(t('imports.optionalColumns'), false)}
      </Note>
      <FailureNote failure={failure} />
    </>
  );
}
