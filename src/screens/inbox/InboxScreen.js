import {useState} from 'react';
import TabStrip from '../../components/headers/TabStrip';
import PagedList from '../../components/lists/PagedList';
import {useHome} from '../../hooks/useMe';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import InboxCard from './InboxCard';

export default function InboxScreen() {
  const {t} = useText();
  const {inboxCount, referredCount} = useHome().data;
  const [url, setUrl] = useState('/inbox');
  const list = useList(url);
  const tabs = [
    {
      value: '/inbox',
      label: t('inbox.withCount', {
        label: t('inbox.ownStaff'),
        total: inboxCount,
      }),
    },
    {
      value: '/inbox/referred',
      label: t('inbox.withCount', {
        label: t('inbox.referred'),
        total: referredCount,
      }),
    },
  ];
  return (
    <Screen
      title={t('inbox.title')}
      asOf={list.asOf}
      top={<TabStrip tabs={tabs} value={url} onChange={setUrl} />}>
      <PagedList
        list={list}
        renderItem={item => <InboxCard item={item} />}
        empty={{
          text: t(url === '/inbox' ? 'inbox.empty' : 'inbox.emptyReferred'),
        }}
      />
    </Screen>
  );
}
