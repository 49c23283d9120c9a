import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {isInService} from '@sevabahi/rules/applications.js';
import PlusButton from '../../components/buttons/PlusButton';
import TabStrip from '../../components/headers/TabStrip';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import ApplicationList from './ApplicationList';

/**
 * The frame of Leave and of Loans, whose `tabs` have the values 'account' and 'applications'.
 * `applications` is {path, forms, emptyText}; the first of `forms` is the screen that applies.
 * `renderAccount(applyAction)` gets the {action, onPress} for its empty state.
 */
export default function AccountScreen({
  employee,
  tabs,
  initialTab,
  applications: {path, forms, emptyText},
  applyLabel,
  renderAccount,
  accountIsLedger = false,
  ...screen
}) {
  const navigation = useNavigation();
  const {t} = useText();
  const me = useMe();
  const [tab, setTab] = useState(initialTab);
  const mayApply = !employee && isInService(me);
  // A ledger has a white page, and the plus button would cover its figures.
  const showsLedger = accountIsLedger && tab === 'account';

  function openForm() {
    // The form returns to the tab that lists its application.
    setTab('applications');
    navigation.navigate(forms[0]);
  }
  const applyAction = mayApply && {
    action: t('application.apply'),
    onPress: openForm,
  };
  return (
    <Screen
      {...screen}
      white={showsLedger}
      subtitle={employee?.fullName}
      top={<TabStrip tabs={tabs} value={tab} onChange={setTab} />}>
      {tab === 'account' ? (
        renderAccount(applyAction)
      ) : (
        <ApplicationList
          path={path}
          employee={employee}
          forms={forms}
          empty={{text: emptyText, ...applyAction}}
        />
      )}
      {mayApply && !showsLedger && (
        <PlusButton label={applyLabel} onPress={openForm} />
      )}
    </Screen>
  );
}
