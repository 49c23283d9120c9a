import {financialYearOf} from '@sevabahi/rules/pay/slips.js';
import {useState} from 'react';
import {Box, Text} from '../../components/basics';
import Card from '../../components/cards/Card';
import Figures from '../../components/cards/Figures';
import TabStrip from '../../components/headers/TabStrip';
import Loaded from '../../components/layout/Loaded';
import PagedList from '../../components/lists/PagedList';
import {useList, useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import Screen from '../frames/Screen';
import NetPayChart from './NetPayChart';
import SlipCard from './SlipCard';

const yearName = year => `${year}–${String(year + 1).slice(2)}`;

function YearCard({totals, slips}) {
  const {t, format} = useText();
  return (
    <Card>
      <Box>
        <Text variant="subtitle">
          {t('salary.netInYear', {year: yearName(totals.year)})}
        </Text>
        <Text variant="figure" maxFontSizeMultiplier={1.5}>
          {format.rupees(totals.net)}
        </Text>
      </Box>
      <Figures
        figures={[
          {label: t('salary.earnings'), value: format.rupees(totals.earnings)},
          {
            label: t('salary.deductions'),
            value: format.rupees(totals.deductions),
          },
          {label: t('salary.slips'), value: totals.slips},
        ]}
      />
      {slips?.length > 0 && <NetPayChart year={totals.year} slips={slips} />}
    </Card>
  );
}

/** The latest slips are kept on the phone. Only a year that reaches past them is asked for by name. */
function useSlipsOfYear(employee, year) {
  const url = registerUrl('/payslips', employee);
  const keep = !employee;
  const latest = useList(url, {keep});
  const reachesPast =
    year && latest.hasMore && year <= financialYearOf(latest.data.at(-1).month);
  const older = useList(reachesPast ? url : null, {
    params: {year: year ?? 0},
    keep,
  });
  return reachesPast
    ? older
    : {
        ...latest,
        data: latest.data?.filter(({month}) => financialYearOf(month) === year),
        hasMore: false,
        loadMore: undefined,
        onScrollToIndex: undefined,
      };
}

/** One's own Salary Account, or that of the `employee` parameter. */
export default function SalaryScreen({navigation, route}) {
  const {employee} = route.params ?? {};
  const {t} = useText();
  const [chosen, setChosen] = useState();
  const read = useRecord(registerUrl('/payslips/years', employee), {
    keep: !employee,
  });
  const years = read.data?.items ?? [];
  const totals = years.find(({year}) => year === chosen) ?? years[0];
  const list = useSlipsOfYear(employee, totals?.year);
  const {asOf} = list;
  return (
    <Screen
      title={t('salary.account')}
      subtitle={employee?.fullName}
      asOf={asOf}
      top={
        totals && (
          <TabStrip
            tabs={years.map(({year}) => ({value: year, label: yearName(year)}))}
            value={totals.year}
            onChange={setChosen}
          />
        )
      }>
      <Loaded read={read}>
        {() => (
          <PagedList
            key={totals?.year}
            list={{
              ...list,
              refresh: () => Promise.all([read.refresh(), list.refresh()]),
            }}
            header={totals && <YearCard totals={totals} slips={list.data} />}
            renderItem={slip => (
              <SlipCard
                slip={slip}
                onPress={() =>
                  navigation.push('PaySlip', {
                    id: slip.id,
                    slip,
                    employee,
                    asOf,
                  })
                }
              />
            )}
            empty={{text: t('salary.empty')}}
          />
        )}
      </Loaded>
    </Screen>
  );
}
