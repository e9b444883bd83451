import { Row, RowGroup } from "@/ui";
import { assignableRoleSchema, type AssignableRole, type Role } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface RoleOptionsProps {
  selectedRole: Role;
  onSelect: (role: AssignableRole) => void;
  isDisabled?: boolean;
}

export function RoleOptions({ selectedRole, onSelect, isDisabled }: RoleOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {assignableRoleSchema.options.map((role) => (
        <Row
          key={role}
          title={t(`devices.roles.${role}`)}
          description={t(`sharing.roleDescriptions.${role}`)}
          isSelected={role === selectedRole}
          isDisabled={isDisabled}
          onPress={() => onSelect(role)}
        />
      ))}
    </RowGroup>
  );
}
