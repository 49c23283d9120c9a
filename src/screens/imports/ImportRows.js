import {useState} from 'react';
import {Row} from '../../components/basics';
import SmallButton from '../../components/buttons/SmallButton';
import {FailureNote} from '../../components/cards/Note';
import SectionHeading from '../../components/headers/SectionHeading';
import TabStrip from '../../components/headers/TabStrip';
import PagedList from '../../components/lists/PagedList';
import {useFiles} from '../../hooks/useFiles';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {getCountValues} from '../../utils/counts';
import {ErrorCard, SampleCard} from './RowCards';

function ShareErrors({batch}) {
  const {t} = useText();
  const {share, busy, failure} = useFiles();
  return (
    <>
      <Row justifyContent="flex-end">
        <SmallButton
          icon="share-variant-outline"
          label={t('imports.shareErrors')}
          disabled={Boolean(busy)}
          onPress={() =>
            share(
              `/admin/imports/${batch.id}/errors.csv`,
              `${batch.kind}-error-rows.csv`,
            )
          }
        />
      </Row>
      <FailureNote failure={failure} />
    </>
  );
}

/** Under `children`: every error row of an import, or its sample rows. */
export default function ImportRows({batch, onRefresh, children}) {
  const {t} = useText();
  const [chosen, setChosen] = useState();
  const tabs = [
    batch.errorCount > 0 && {
      value: 'errors',
      label: t('imports.errorRows', getCountValues(batch.errorCount)),
    },
    batch.saved > 0 && {value: 'samples', label: t('imports.samples')},
  ].filter(Boolean);
  const shown = tabs.find(tab => tab.value === chosen) ?? tabs[0];
  const showsErrors = shown?.value === 'errors';
  const errors = useList(
    showsErrors ? `/admin/imports/${batch.id}/errors` : null,
  );
  return (
    <PagedList
      list={showsErrors ? errors : {data: batch.samples, refresh: onRefresh}}
      renderItem={item =>
        showsErrors ? <ErrorCard error={item} /> : <SampleCard sample={item} />
      }
      header={
        <>
          {children}
          {tabs.length > 1 && (
            <TabStrip tabs={tabs} value={shown.value} onChange={setChosen} />
          )}
          {tabs.length === 1 && <SectionHeading title={shown.label} />}
          {showsErrors && <ShareErrors batch={batch} />}
        </>
      }
    />
  );
}
