import {actingRole} from '@sevabahi/rules/access.js';
import {useState} from 'react';
import PlusButton from '../../components/buttons/PlusButton';
import TabStrip from '../../components/headers/TabStrip';
import PagedList from '../../components/lists/PagedList';
import {useMe} from '../../hooks/useMe';
import {useSearch} from '../../hooks/useSearch';
import {useText} from '../../translations/useText';
import {DocumentToolbar} from '../documents/DocumentActions';
import Screen from '../frames/Screen';
import {useDesk, useDesks} from '../inbox/desks';
import DeskSwitch from '../inbox/DeskSwitch';
import EmployeeCard from '../records/EmployeeCard';
import SearchBar from '../records/SearchBar';
import PostCard from './PostCard';

/** The posts and staff of the officer's own office, or of the `office` parameter. */
export default function IncumbencyScreen({navigation, route: {params}}) {
  const {t} = useText();
  const me = useMe();
  const [deskId, setDeskId] = useState();
  const desk = useDesk(deskId) ?? me;
  const office = params?.office ?? {id: desk.officeId, name: desk.officeName};
  const hasSwitch = useDesks().length > 1 && !params?.office;
  const [tab, setTab] = useState(params?.tab ?? 'incumbency');
  const {list, search, onClearFilter} = useSearch(`/${tab}`, {
    officeId: office.id,
  });
  const showsPosts = tab === 'incumbency';
  const editor = post =>
    actingRole(me) === 'admin'
      ? () => navigation.navigate('PostForm', {office, post})
      : undefined;
  const addPost = editor();
  return (
    <Screen
      title={t('incumbency.chart')}
      subtitle={hasSwitch ? undefined : office.name}
      asOf={list.asOf}
      top={
        <>
          {hasSwitch && <DeskSwitch desk={desk} onChange={setDeskId} />}
          <TabStrip
            tabs={[
              {value: 'incumbency', label: t('incumbency.posts')},
              {value: 'staff', label: t('incumbency.staff')},
            ]}
            value={tab}
            onChange={setTab}
          />
          <SearchBar
            {...search}
            label={t(
              showsPosts ? 'incumbency.search' : 'records.searchEmployees',
            )}
          />
        </>
      }>
      {showsPosts ? (
        <>
          <PagedList
            list={list}
            header={
              list.data?.length > 0 && (
                <DocumentToolbar
                  url={`/documents/incumbency/${office.id}`}
                  name={t('incumbency.chart')}
                />
              )
            }
            renderItem={post => (
              <PostCard key={post.id} post={post} onEdit={editor(post)} />
            )}
            empty={{
              text: t(
                addPost ? 'incumbency.empty' : 'incumbency.emptyForOfficer',
              ),
              action: t('incumbency.addPost'),
              onPress: addPost,
            }}
            onClearFilter={onClearFilter}
          />
          {addPost && (
            <PlusButton label={t('incumbency.addPost')} onPress={addPost} />
          )}
        </>
      ) : (
        <PagedList
          key={tab}
          list={list}
          renderItem={employee => (
            <EmployeeCard employee={employee} withoutOffice />
          )}
          empty={{text: t('incumbency.noStaff')}}
          onClearFilter={onClearFilter}
        />
      )}
    </Screen>
  );
}
