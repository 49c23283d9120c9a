import {useMemo, useState} from 'react';
import {Box} from '../../components/basics';
import IconButton from '../../components/buttons/IconButton';
import TabStrip from '../../components/headers/TabStrip';
import SearchField from '../../components/inputs/SearchField';
import PagedList from '../../components/lists/PagedList';
import {useHome} from '../../hooks/useMe';
import {useSearch} from '../../hooks/useSearch';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import {totalOf, useDesk} from './desks';
import DeskSwitch from './DeskSwitch';
import InboxCard from './InboxCard';
import KindFilter from './KindFilter';

const TRAYS = {
  inbox: '/inbox',
  referred: '/inbox/referred',
  decided: '/inbox/decided',
};

/** The `id` parameter chooses the office, for an officer with additional charge. */
export default function InboxScreen({navigation, route}) {
  const {t} = useText();
  const home = useHome();
  const desk = useDesk(route.params?.id);
  const officeId = desk?.officeId;
  const [tray, setTray] = useState('inbox');
  const [kind, setKind] = useState();
  const url = TRAYS[tray];
  const {list, search} = useSearch(url, {officeId, kind});
  const q = search.value.trim() || undefined;
  const shown = useMemo(
    () => ({url, params: {officeId, kind, q}}),
    [url, officeId, kind, q],
  );

  const tabs = Object.keys(TRAYS).map(value => {
    const label = t(`inbox.tray.${value}`);
    return {
      value,
      label: desk?.[value]
        ? t('inbox.withCount', {label, total: totalOf(desk[value])})
        : label,
    };
  });
  function clearFilters() {
    setKind(undefined);
    search.onChange('');
  }
  return (
    <Screen
      title={t('inbox.title')}
      asOf={list.asOf}
      actions={
        <IconButton
          icon="calendar-account-outline"
          label={t('absences.title')}
          onPress={() => navigation.navigate('Absences', {officeId})}
        />
      }
      top={
        <>
          <DeskSwitch desk={desk} onChange={id => navigation.setParams({id})} />
          <TabStrip tabs={tabs} value={tray} onChange={setTray} />
        </>
      }>
      <PagedList
        list={{
          ...list,
          refresh: () => Promise.all([list.refresh(), home.refresh()]),
        }}
        header={
          <Box>
            <SearchField {...search} label={t('inbox.search')} />
            <KindFilter counts={desk?.[tray]} value={kind} onChange={setKind} />
          </Box>
        }
        renderItem={item => (
          <InboxCard item={item} list={tray === 'decided' ? null : shown} />
        )}
        empty={{text: t(`inbox.empty.${tray}`)}}
        onClearFilter={(kind || q) && clearFilters}
      />
    </Screen>
  );
}
