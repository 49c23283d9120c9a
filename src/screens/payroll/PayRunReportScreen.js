import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import Note from '../../components/cards/Note';
import {Pending} from '../../components/layout/Loaded';
import ScrollBody from '../../components/layout/ScrollBody';
import EmptyState from '../../components/lists/EmptyState';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import {getCountValues} from '../../utils/counts';
import Screen from '../frames/Screen';
import JobProgress from '../imports/JobProgress';
import PayRunReport from './PayRunReport';
import {usePayRun} from './usePayRun';

function RunFailure({failure, preview, onRetry}) {
  const navigation = useNavigation();
  const {t} = useText();
  if (failure.code === 'no_dearness_rate') {
    return (
      <EmptyState
        text={describeFailure(t, failure)}
        action={t('payroll.run.addRate')}
        onPress={() =>
          navigation.navigate('RateForm', {
            name: 'dearnessAllowance',
            fromDate: failure.values.date,
          })
        }
      />
    );
  }
  return (
    <>
      {!preview && <Note text={t('payroll.run.safeToRetry')} />}
      <Pending read={{failure, refresh: onRetry}} />
    </>
  );
}

export default function PayRunReportScreen({navigation, route}) {
  const {month, office} = route.params;
  const {t} = useText();
  const {preview, start, report, failure, share} = usePayRun(month, office?.id);
  const [asking, setAsking] = useState(false);
  const officeName = office?.name ?? t('payroll.run.everyone');

  function getMainAction() {
    return preview && report.posted > 0
      ? {
          label: t('payroll.run.post', getCountValues(report.posted)),
          onPress: () => setAsking(true),
        }
      : {
          label: t('common.done'),
          // After posting, the month and office form is closed too.
          onPress: () => navigation.pop(preview ? 1 : 2),
        };
  }
  function post() {
    setAsking(false);
    start(false);
  }

  return (
    <Screen
      white={!report}
      title={t('payroll.run.payFor', {month})}
      subtitle={officeName}
      actions={
        report && (
          <IconButton
            icon="refresh"
            label={t('payroll.run.previewAgain')}
            onPress={() => start(true)}
          />
        )
      }
      footer={!failure && report && <Button {...getMainAction()} />}>
      {failure ? (
        <ScrollBody>
          <RunFailure
            failure={failure}
            preview={preview}
            onRetry={() => start(preview)}
          />
        </ScrollBody>
      ) : report ? (
        <PayRunReport report={report} onRefresh={() => start(true)} />
      ) : (
        <JobProgress
          icon="cash-sync"
          title={t(preview ? 'payroll.run.previewing' : 'payroll.run.posting')}
          label={officeName}
          share={share}
          note={share !== undefined && !preview && t('payroll.run.carriesOn')}
        />
      )}
      {asking && (
        <ConfirmDialog
          icon="cash-check"
          title={t('payroll.run.confirmTitle', {month})}
          body={t('payroll.run.confirmBody', {
            ...getCountValues(report.posted),
            net: report.totals.net,
          })}
          confirmLabel={t('payroll.run.confirm')}
          onConfirm={post}
          onCancel={() => setAsking(false)}>
          {report.exceptionCount > 0 && (
            <Note
              tone="problem"
              text={t(
                'payroll.run.unpaid',
                getCountValues(report.exceptionCount),
              )}
            />
          )}
        </ConfirmDialog>
      )}
    </Screen>
  );
}
