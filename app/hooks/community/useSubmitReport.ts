import { useMutation } from '@tanstack/react-query';
import {
  submitReportCallable,
  type ReportInput,
  type ReportSubject,
} from '../../../models/community';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';

export function useSubmitReport(subject: ReportSubject) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (input: ReportInput) =>
      callFunction(backend, submitReportCallable, { ...input, subject }),
  });
}
