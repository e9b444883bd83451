import { queryClient, queryKeys } from "@/api/queryClient";
import { applyChange } from "@/api/synchronization";
import { deleteMembership } from "@/features/devices/api";
import type { AssignableRole, Device, Invite, InviteCreation, Member } from "@hereabouts/contract";
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { createInvite, fetchInvites, fetchMembers, joinDevice, revokeInvite, updateMemberRole } from "./api";

interface Sharing {
  members: Member[];
  /** The open invites. Empty unless the user is the owner. */
  invites: Invite[];
}

export function useSharing({ id: deviceId, role }: Device): UseQueryResult<Sharing> {
  return useQuery({
    queryKey: queryKeys.getSharingKey(deviceId),
    queryFn: async ({ signal }) => {
      const [members, invites] = await Promise.all([
        fetchMembers(deviceId, signal),
        role === "owner" ? fetchInvites(deviceId, signal) : [],
      ]);
      return { members, invites };
    },
    meta: { isLive: true },
  });
}

/** Shows the result of a mutation at once, and then refetches. */
function updateSharing(deviceId: string, getChanges: (sharing: Sharing) => Partial<Sharing>): void {
  queryClient.setQueryData<Sharing>(
    queryKeys.getSharingKey(deviceId),
    (sharing) => sharing && { ...sharing, ...getChanges(sharing) },
  );
  applyChange({ type: "members", deviceId });
}

export function useRoleUpdate(member: Member): UseMutationResult<Member, Error, AssignableRole> {
  return useMutation({
    mutationFn: (role: AssignableRole) => updateMemberRole(member, role),
    onSuccess: (updatedMember) =>
      updateSharing(member.deviceId, ({ members }) => ({
        members: members.map((candidate) => (candidate.userId === member.userId ? updatedMember : candidate)),
      })),
  });
}

export function useMemberRevocation({ deviceId, userId }: Member): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => deleteMembership(deviceId, userId),
    onSuccess: () =>
      updateSharing(deviceId, ({ members }) => ({ members: members.filter((member) => member.userId !== userId) })),
  });
}

export function useInviteCreation(deviceId: string): UseMutationResult<Invite, Error, InviteCreation> {
  return useMutation({
    mutationFn: (invite: InviteCreation) => createInvite(deviceId, invite),
    onSuccess: (invite) =>
      updateSharing(deviceId, ({ invites }) => ({
        invites: [invite, ...invites.filter(({ code }) => code !== invite.code)],
      })),
  });
}

export function useInviteRevocation({ deviceId, code }: Invite): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => revokeInvite(code),
    onSuccess: () =>
      updateSharing(deviceId, ({ invites }) => ({ invites: invites.filter((invite) => invite.code !== code) })),
  });
}

export function useJoin(): UseMutationResult<Device, Error, string> {
  return useMutation({ mutationFn: joinDevice, onSuccess: (device) => applyChange({ type: "device", device }) });
}
