import {useCallback, useMemo, useState} from 'react';
import {Box} from '../../components/basics';
import IconButton from '../../components/buttons/IconButton';
import TabStrip from '../../components/headers/TabStrip';
import SearchField from '../../components/inputs/SearchField';
import PagedList from '../../components/lists/PagedList';
import {useHome} from '../../hooks/useMe';
import {useSearch} from '../../hooks/useSearch';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import {findWaitingTray, totalOf, useDesk, useDesks} from './desks';
import DeskSwitch from './DeskSwitch';
import InboxCard from './InboxCard';
import KindFilter from './KindFilter';

const TRAYS = {
  inbox: '/inbox',
  referred: '/inbox/referred',
  decided: '/inbox/decided',
};

/** The `id` parameter chooses the office, for an officer with additional charge, and `tray` the tab. */
export default function InboxScreen({navigation, route}) {
  const {t} = useText();
  const home = useHome();
  const desk = useDesk(route.params?.id);
  const officeId = desk?.officeId;
  const desks = useDesks();
  const tray = route.params?.tray ?? 'inbox';
  const [kind, setKind] = useState();
  const url = TRAYS[tray];
  const {list, search} = useSearch(url, {officeId, kind});
  const q = search.value.trim() || undefined;
  const shown = useMemo(
    () => ({url, params: {officeId, kind, q}}),
    [url, officeId, kind, q],
  );
  const renderCard = useCallback(
    item => <InboxCard item={item} list={tray === 'decided' ? null : shown} />,
    [tray, shown],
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
  function getEmptyState() {
    const waiting =
      desk && tray !== 'decided' && findWaitingTray([desk, ...desks]);
    if (!waiting || (waiting.desk === desk && waiting.tray === tray)) {
      return {text: t(`inbox.empty.${tray}`)};
    }
    return {
      text: t('inbox.waitingElsewhere'),
      action: t('inbox.withCount', {
        label:
          waiting.desk === desk
            ? t(`inbox.tray.${waiting.tray}`)
            : waiting.desk.officeName,
        total: totalOf(waiting.desk[waiting.tray]),
      }),
      onPress: () =>
        navigation.setParams({id: waiting.desk.officeId, tray: waiting.tray}),
    };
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
          <DeskSwitch
            desk={desk}
            showsWaiting
            onChange={id => navigation.setParams({id})}
          />
          <TabStrip
            tabs={tabs}
            value={tray}
            onChange={value => navigation.setParams({tray: value})}
          />
        </>
      }>
      <PagedList
        list={{
          ...list,
          refresh: () => Promise.all([list.refresh(), home.refresh()]),
        }}
        header={
          <Box gap="xs">
            <SearchField {...search} label={t('inbox.search')} />
            <KindFilter counts={desk?.[tray]} value={kind} onChange={setKind} />
          </Box>
        }
        renderItem={renderCard}
        empty={getEmptyState()}
        onClearFilter={(kind || q) && clearFilters}
      />
    </Screen>
  );
}
