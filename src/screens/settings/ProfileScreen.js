import {useState} from 'react';
import EmployeeDetails from '../../components/cards/EmployeeDetails';
import PersonCard from '../../components/cards/PersonCard';
import MenuGroup from '../../components/lists/MenuGroup';
import {useHome} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import RecordScreen from '../frames/RecordScreen';
import SignOutDialog from './SignOutDialog';

export default function ProfileScreen({navigation}) {
  const {t} = useText();
  const [signingOut, setSigningOut] = useState(false);
  return (
    <RecordScreen title={t('profile.title')} read={useHome()}>
      {me => (
        <>
          <PersonCard person={me} />
          <EmployeeDetails employee={me} />
          <MenuGroup
            rows={[
              {
                icon: 'cog-outline',
                label: t('settings.title'),
                onPress: () => navigation.navigate('Settings'),
              },
              {
                icon: 'logout',
                label: t('profile.signOut'),
                danger: true,
                onPress: () => setSigningOut(true),
              },
            ]}
          />
          {signingOut && (
            <SignOutDialog onCancel={() => setSigningOut(false)} />
          )}
        </>
      )}
    </RecordScreen>
  );
}
