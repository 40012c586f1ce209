import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useErrorAnnouncement } from './useErrorAnnouncement';

test('announces an error once on iOS, and leaves it to the live region on Android', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = renderHook(useErrorAnnouncement, { initialProps: null });

  rerender('Too long');
  rerender('Too long');

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Too long']] : []);
});
