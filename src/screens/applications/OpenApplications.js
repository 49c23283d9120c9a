import {Text} from '../../components/basics';
import SectionHeading from '../../components/headers/SectionHeading';
import {useText} from '../../translations/useText';
import ApplicationCard from './ApplicationCard';

/** Home's list of the employee's submitted and returned applications. */
export default function OpenApplications({applications}) {
  const {t} = useText();
  return (
    <>
      <SectionHeading
        icon="file-clock-outline"
        title={t('home.openApplications')}
      />
      {applications.map(application => (
        <ApplicationCard key={application.id} application={application} own />
      ))}
      {applications.length === 0 && (
        <Text variant="subtitle">{t('home.noOpenApplications')}</Text>
      )}
    </>
  );
}
