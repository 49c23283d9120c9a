import {Text} from '../../../components/basics';
import Note from '../../../components/cards/Note';
import {useText} from '../../../translations/useText';

/** Names what a sheet lacks, and draws nothing when it is whole. */
export default function MissingNote({missing}) {
  const {t} = useText();
  return (
    missing.length > 0 && (
      <Note tone="problem" title={t('pensionCheck.figures.failed')}>
        {missing.map(name => (
          <Text key={name}>{t(`pensionSheet.missing.${name}`)}</Text>
        ))}
      </Note>
    )
  );
}
