export type SharingParams = {
  Scan: undefined;
  JoinMatch: { token: string };
  ShareLive: { matchId: string };
  SendMatch: { matchId: string };
};
