/** How one area handles the data that it keeps on the phone. */
export interface DeviceDataHandler {
  /** Returns the number of items that the server does not have yet. */
  countUnsent?(userId: string): number;
  /** Runs while the user is still authenticated, and must settle offline too. */
  prepareSignOut?(userId: string): Promise<void>;
  /** Removes everything of a deleted account. */
  clear?(userId: string): Promise<void>;
  /** Returns JSON for the export, or a promise of it. `userId` is null for a guest. */
  exportData?(userId: string | null): unknown;
}

export function createDeviceDataRegistry() {
  const handlers = new Map<string, DeviceDataHandler>();
  const listHandlers = () => [...handlers.values()];

  return {
    register(area: string, handler: DeviceDataHandler): () => void {
      handlers.set(area, handler);
      return () => void handlers.delete(area);
    },
    countUnsent(userId: string): number {
      return listHandlers().reduce((sum, handler) => sum + (handler.countUnsent?.(userId) ?? 0), 0);
    },
    async prepareSignOut(userId: string): Promise<void> {
      await Promise.all(listHandlers().map((handler) => handler.prepareSignOut?.(userId)));
    },
    async clear(userId: string): Promise<void> {
      await Promise.all(listHandlers().map((handler) => handler.clear?.(userId)));
    },
    async exportData(userId: string | null): Promise<Record<string, unknown>> {
      const entries = await Promise.all(
        [...handlers].map(
          async ([area, handler]) => [area, await handler.exportData?.(userId)] as const,
        ),
      );
      return Object.fromEntries(entries);
    },
  };
}

export type DeviceDataRegistry = ReturnType<typeof createDeviceDataRegistry>;
