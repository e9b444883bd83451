import { sendRequest } from "@/api/httpClient";
import type {
  AssignableRole,
  Device,
  Invite,
  InviteCreation,
  InviteList,
  Member,
  MemberList,
} from "@hereabouts/contract";

export async function fetchMembers(deviceId: string, signal: AbortSignal): Promise<Member[]> {
  return (await sendRequest<MemberList>("GET", `/devices/${deviceId}/members`, { signal })).members;
}

export function updateMemberRole({ deviceId, userId }: Member, role: AssignableRole): Promise<Member> {
  return sendRequest("PATCH", `/devices/${deviceId}/members/${userId}`, { data: { role } });
}

export async function fetchInvites(deviceId: string, signal: AbortSignal): Promise<Invite[]> {
  return (await sendRequest<InviteList>("GET", `/devices/${deviceId}/invites`, { signal })).invites;
}

export function createInvite(deviceId: string, invite: InviteCreation): Promise<Invite> {
  return sendRequest("POST", `/devices/${deviceId}/invites`, { data: invite });
}

export function revokeInvite(code: string): Promise<void> {
  return sendRequest("DELETE", `/invites/${code}`);
}

export function joinDevice(code: string): Promise<Device> {
  return sendRequest("POST", `/invites/${code}/join`, { data: {} });
}
