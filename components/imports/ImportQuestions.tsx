import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallFailure } from '@/api/failure';
import { ChoiceField } from '@/components/ui/Fields';
import { Note } from '@/components/ui/Note';
import type { ListImport } from '@/hooks/imports';
import { useFailureText } from '@/hooks/useFailureText';
import { DATE_ORDERS, type ImportReport, OLD_ENCODINGS, type RowProblem } from '@/types/imports';
import { joinDetails } from '@/utils/joinDetails';

const MOST_PROBLEMS_SHOWN = 200;
const SYSTEMS = { 'Windows-1252': 'Windows', MacRoman: 'Mac', cp850: 'MS-DOS' };

/** What the file leaves open, and what must be corrected in it. */
export function ImportQuestions({ report, list }: { report: ImportReport; list: ListImport }): ReactNode {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { choices, choose, newcomers, form } = list;
  const { childRows } = form.values;
  const ambiguous = report.problems.find(({ reason }) => reason === 'ambiguous_date');
  const faults = report.problems.filter(({ reason }) => reason !== 'ambiguous_date');
  const ageless = newcomers.filter(({ isChild }) => isChild === null).map(({ row }) => row);
  const allAre =
    childRows?.length === 0 ? 'adults' : childRows?.length === ageless.length ? 'children' : undefined;
  const describe = (problem: RowProblem): string =>
    `${joinDetails(t('imports.row', { row: problem.row }), t(`imports.uses.${problem.field}`), problem.value)}\n${failureText(new CallFailure(problem))}`;

  return (
    <>
      {report.otherSheets.length > 0 && (
        <Note tone="warning" text={t('imports.otherSheets', { names: report.otherSheets.join(', ') })} />
      )}
      {report.encoding && (
        <ChoiceField
          label={t('imports.encoding', {
            name: report.people.find(({ personName }) => /[^ -~]/.test(personName))?.personName ?? '',
          })}
          options={OLD_ENCODINGS}
          labelOf={(encoding) => SYSTEMS[encoding]}
          value={report.encoding}
          onChange={(encoding) => choose({ encoding })}
        />
      )}
      {(ambiguous ?? choices.dateOrder) && (
        <ChoiceField
          label={t('imports.dateOrder')}
          error={ambiguous && describe(ambiguous)}
          options={DATE_ORDERS}
          labelOf={(order) => t(`imports.dateOrders.${order}`)}
          value={choices.dateOrder}
          onChange={(dateOrder) => choose({ dateOrder })}
        />
      )}
      {faults.slice(0, MOST_PROBLEMS_SHOWN).map((problem) => (
        <Note
          key={`${problem.row} ${problem.field}`}
          tone="danger"
          icon="alert-circle-outline"
          text={describe(problem)}
        />
      ))}
      {report.problems.length === 0 && ageless.length > 0 && (
        <ChoiceField
          label={t('imports.ageless', { count: ageless.length })}
          hint={t('imports.agelessHint')}
          options={['adults', 'children'] as const}
          labelOf={(kind) => t(`imports.ages.${kind}`)}
          value={allAre}
          onChange={(kind) => form.change({ childRows: kind === 'children' ? ageless : [] })}
        />
      )}
    </>
  );
}
