import { useMutation } from '@tanstack/react-query';
import { updateDisplayName } from '../../api/account/accountDocuments';
import { useServices } from '../../context/ServicesContext';

export function useUpdateDisplayName(userId: string) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (displayName: string) => updateDisplayName(backend, userId, displayName),
  });
}
