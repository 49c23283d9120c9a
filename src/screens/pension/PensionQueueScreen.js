import {QUEUE_STATES} from '@sevabahi/rules/pension/cases.js';
import {useState} from 'react';
import FilterButton from '../../components/buttons/FilterButton';
import SmallButton from '../../components/buttons/SmallButton';
import TabStrip from '../../components/headers/TabStrip';
import PagedList from '../../components/lists/PagedList';
import Toolbar from '../../components/lists/Toolbar';
import {useHome, useMe} from '../../hooks/useMe';
import {useSearch} from '../../hooks/useSearch';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import SearchBar from '../records/SearchBar';
import {CaseCard, RetiringCard} from './QueueCards';

const CASES = '/pension-queue';
const RETIRING = '/pension-queue/retiring';

function StateFilter({value, onChange}) {
  const {t} = useText();
  const {flaggedPensionCount: total} = useMe();
  const [waiting, ...others] = QUEUE_STATES;
  return (
    <Toolbar>
      <FilterButton
        title={t('pensionQueue.filter')}
        allLabel={t(`state.${waiting}`)}
        options={others.map(state => ({
          value: state,
          label: t(`state.${state}`),
        }))}
        value={value}
        onChange={onChange}
      />
      {total > 0 && value !== 'flagged' && (
        <SmallButton
          icon="flag-outline"
          label={t('pensionQueue.flagged', {total})}
          onPress={() => onChange('flagged')}
        />
      )}
    </Toolbar>
  );
}

export default function PensionQueueScreen() {
  const {t} = useText();
  const {pensionQueueCount: total} = useHome().data;
  const [url, setUrl] = useState(CASES);
  const [state, setState] = useState();
  const showsCases = url === CASES;
  const {search, ...found} = useSearch(url, showsCases ? {state} : {});
  const tabs = [
    {value: CASES, label: t('pensionQueue.cases', {total})},
    {value: RETIRING, label: t('pensionQueue.retiring')},
  ];
  const listed = showsCases ? (state ?? 'submitted') : 'retiring';
  return (
    <Screen
      title={t('pensionQueue.title')}
      asOf={found.list.asOf}
      top={
        <>
          <TabStrip tabs={tabs} value={url} onChange={setUrl} />
          <SearchBar {...search} label={t('pensionQueue.search')} />
        </>
      }>
      <PagedList
        {...found}
        header={showsCases && <StateFilter value={state} onChange={setState} />}
        renderItem={item =>
          showsCases ? (
            <CaseCard item={item} />
          ) : (
            <RetiringCard key={item.id} person={item} />
          )
        }
        empty={{text: t(`pensionQueue.empty.${listed}`)}}
      />
    </Screen>
  );
}
