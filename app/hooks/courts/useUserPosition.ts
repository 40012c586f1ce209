import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { usePermissionStatus } from '../common/usePermissionStatus';

type PositionStatus = 'locating' | 'found' | 'denied' | 'failed';

/** The position stays in memory, and only while a screen uses it. */
export function useUserPosition() {
  const { location } = useServices();
  const permissionStatus = usePermissionStatus(location);
  const { data, isError, refetch } = useQuery({
    queryKey: ['userPosition'],
    queryFn: () => location.getPosition(),
    enabled: permissionStatus === 'granted',
    // A new position moves the map, so it is read again only at the user's request.
    staleTime: Infinity,
    // An unchanged position is still a new object, so that the map returns to it.
    structuralSharing: false,
    gcTime: 0,
  });

  function getStatus(): PositionStatus {
    if (permissionStatus === 'denied') return 'denied';
    if (data) return 'found';
    return isError ? 'failed' : 'locating';
  }

  const status = getStatus();
  return { status, position: status === 'found' && data ? data : null, refreshPosition: refetch };
}
