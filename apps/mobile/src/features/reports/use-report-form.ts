import { useValidatedForm, type ValidatedForm } from '../../shared/forms/use-validated-form';
import { useAppSelector } from '../../store/hooks';
import { resolvePetIds, selectReportPets } from './report-pets';
import { type ReportParameters, type ReportRequest, reportRequestSchema } from './report-request';

/** `onSubmit` receives the route parameters of a valid request. */
export function useReportForm(
  initialValues: ReportRequest,
  onSubmit: (parameters: ReportParameters) => void,
): ValidatedForm<ReportRequest, ReportRequest> {
  const pets = useAppSelector(selectReportPets);
  return useValidatedForm({
    schema: reportRequestSchema,
    initialValues,
    onSubmit(request) {
      onSubmit({
        ...request,
        petIds: resolvePetIds(request, pets).join(','),
        listsDoses: String(request.listsDoses),
      });
      return Promise.resolve();
    },
  });
}
