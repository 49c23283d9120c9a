import SectionHeading from '../../components/headers/SectionHeading';
import ScrollBody from '../../components/layout/ScrollBody';
import MenuGroup from '../../components/lists/MenuGroup';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';

const TASKS = [
  {name: 'run', icon: 'cash-sync', screen: 'PayRun'},
  {name: 'rates', icon: 'percent-outline', screen: 'Rates'},
  {name: 'houseRent', icon: 'home-city-outline', screen: 'HouseRent'},
  {name: 'loanTypes', icon: 'hand-coin-outline', screen: 'LoanTypes'},
];

const IMPORTS = ['paySlips', 'standingItems', 'loans'];

export default function PayrollScreen({navigation}) {
  const {t} = useText();
  return (
    <Screen title={t('payroll.title')}>
      <ScrollBody>
        <MenuGroup
          rows={TASKS.map(({name, icon, screen}) => ({
            icon,
            label: t(`payroll.task.${name}.title`),
            description: t(`payroll.task.${name}.about`),
            onPress: () => navigation.navigate(screen),
          }))}
        />
        <SectionHeading title={t('payroll.fromAFile')} />
        <MenuGroup
          rows={IMPORTS.map(kind => ({
            icon: 'file-upload-outline',
            label: t(`payroll.import.${kind}`),
            onPress: () => navigation.navigate('ImportFile', {kind}),
          }))}
        />
      </ScrollBody>
    </Screen>
  );
}
