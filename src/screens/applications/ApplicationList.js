import {isInService} from '@sevabahi/rules/applications.js';
import PagedList from '../../components/lists/PagedList';
import {useMe} from '../../hooks/useMe';
import {useList} from '../../hooks/useRead';
import {registerUrl} from '../../utils/registerUrl';
import UnsentCards, {useUnsent} from '../outbox/UnsentCards';
import ApplicationCard from './ApplicationCard';
import NotInServiceNote from './NotInServiceNote';

/** The applications at `path`. One's own come under any drafts from these `forms`. */
export default function ApplicationList({path, employee, forms, empty}) {
  const list = useList(registerUrl(path, employee), {keep: !employee});
  const unsent = useUnsent(...(employee ? [] : forms));
  const me = useMe();
  const hasHeader = unsent.length > 0 || (!employee && !isInService(me));
  return (
    <PagedList
      list={list}
      header={
        hasHeader && (
          <>
            <NotInServiceNote />
            <UnsentCards items={unsent} />
          </>
        )
      }
      renderItem={application => (
        <ApplicationCard application={application} own={!employee} />
      )}
      empty={unsent.length === 0 ? empty : null}
    />
  );
}
