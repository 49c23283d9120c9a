import PlusButton from '../../components/buttons/PlusButton';
import RecordCard from '../../components/cards/RecordCard';
import PagedList from '../../components/lists/PagedList';
import {SUBJECTS} from '../../constants/subjects';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import {loanName} from './loanName';

export default function LoanTypesScreen({navigation}) {
  const {t} = useText();
  const read = useRecord('/loan-types', {keep: true});
  const edit = type => navigation.navigate('LoanTypeForm', {type});
  return (
    <Screen title={t('loans.types.title')} asOf={read.asOf}>
      <PagedList
        list={{...read, data: read.data?.items}}
        renderItem={type => (
          <RecordCard
            icon={SUBJECTS.loans.icon}
            title={loanName(t, type.code, type.name)}
            subtitle={
              type.ceiling
                ? t('loans.upTo', {ceiling: type.ceiling})
                : t('loans.noCeiling')
            }
            state={type.offered ? undefined : 'closed'}
            stateLabel={t('loans.types.notOffered')}
            onPress={() => edit(type)}
          />
        )}
      />
      <PlusButton label={t('loans.types.add')} onPress={() => edit()} />
    </Screen>
  );
}
