import { z } from 'zod';
import { estimateClockOffset } from '../../../models/sync';
import { idSchema } from '../../../models/text';
import type { WriteQueue } from './writeQueue';

const DEVICE_KEY = 'matchDevice';

const deviceSchema = z.object({
  schemaVersion: z.literal(1),
  deviceId: idSchema,
  clockOffsetMs: z.number(),
});

/** This phone's id and its clock's offset from the server's. Both outlive any account. */
export function createDevice(queue: WriteQueue, createId: () => string) {
  let device: z.infer<typeof deviceSchema> = {
    schemaVersion: 1,
    deviceId: createId(),
    clockOffsetMs: 0,
  };
  let isLoaded = false;

  async function load(): Promise<void> {
    if (isLoaded) return;
    const stored = deviceSchema.safeParse((await queue.read(DEVICE_KEY)).get(DEVICE_KEY));
    isLoaded = true;
    if (stored.success) device = stored.data;
    else queue.write(DEVICE_KEY, device);
  }

  /** Sends a request and corrects the clock offset with its response. */
  async function measureClock<Response extends { serverTime: number }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const sentAt = Date.now();
    const response = await sendRequest();
    const sample = { sentAt, receivedAt: Date.now(), serverTime: response.serverTime };
    const clockOffsetMs = estimateClockOffset(device.clockOffsetMs, sample);
    if (clockOffsetMs !== device.clockOffsetMs) {
      device = { ...device, clockOffsetMs };
      queue.write(DEVICE_KEY, device);
    }
    return response;
  }

  return {
    load,
    measureClock,
    getDeviceId: () => device.deviceId,
    getServerTime: () => Date.now() + device.clockOffsetMs,
  };
}

export type Device = ReturnType<typeof createDevice>;
