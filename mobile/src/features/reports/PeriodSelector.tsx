import type { ReportPeriod } from '@gym/contract/reports';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { formatDate } from '../../format';
import { Chip, ChipRow } from '../../ui/Chip';
import { useChooseOption } from '../../ui/optionSheet';

/** The last days up to today, or the month that starts on `firstDate`. */
export type PeriodChoice = { dayCount: number } | { firstDate: string };

const DAY_COUNTS = [7, 30];
const LISTED_MONTH_COUNT = 24;
const DATE_PATTERN = 'yyyy-MM-dd';

export function toReportPeriod(choice: PeriodChoice, today: string): ReportPeriod {
  if ('dayCount' in choice) {
    return { startsOn: format(subDays(parseISO(today), choice.dayCount - 1), DATE_PATTERN), endsOn: today };
  }
  return { startsOn: choice.firstDate, endsOn: format(endOfMonth(parseISO(choice.firstDate)), DATE_PATTERN) };
}

interface PeriodSelectorProps {
  choice: PeriodChoice;
  today: string;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodSelector({ choice, today, onChange }: PeriodSelectorProps): ReactNode {
  const chooseOption = useChooseOption();
  const selectedMonth = 'firstDate' in choice ? choice.firstDate : undefined;

  async function chooseMonth(): Promise<void> {
    const months = Array.from({ length: LISTED_MONTH_COUNT }, (_, index) => subMonths(parseISO(today), index));
    const options = months.map((month) => ({ value: format(month, 'yyyy-MM-01'), title: format(month, 'MMMM yyyy') }));
    const firstDate = await chooseOption({ title: 'Month', options, selectedValue: selectedMonth });
    if (firstDate) {
      onChange({ firstDate });
    }
  }

  return (
    <ChipRow>
      {DAY_COUNTS.map((dayCount) => (
        <Chip
          key={dayCount}
          title={`Last ${dayCount} days`}
          isSelected={'dayCount' in choice && choice.dayCount === dayCount}
          onPress={() => onChange({ dayCount })}
        />
      ))}
      <Chip
        title={selectedMonth ? formatDate(selectedMonth, 'MMM yyyy') : 'Month'}
        isSelected={selectedMonth !== undefined}
        trailingIcon={ChevronDown}
        onPress={chooseMonth}
      />
    </ChipRow>
  );
}
