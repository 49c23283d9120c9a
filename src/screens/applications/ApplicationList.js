import PagedList from '../../components/lists/PagedList';
import {useList} from '../../hooks/useRead';
import {registerUrl} from '../../utils/registerUrl';
import UnsentCards, {useUnsent} from '../outbox/UnsentCards';
import ApplicationCard from './ApplicationCard';

/** The applications at `path`. One's own come under any drafts from these `forms`. */
export default function ApplicationList({path, employee, forms, empty}) {
  const list = useList(registerUrl(path, employee), {keep: !employee});
  const unsent = useUnsent(...(employee ? [] : forms));
  return (
    <PagedList
      list={list}
      header={unsent.length > 0 && <UnsentCards items={unsent} />}
      renderItem={application => <ApplicationCard application={application} />}
      empty={unsent.length === 0 ? empty : null}
    />
  );
}
