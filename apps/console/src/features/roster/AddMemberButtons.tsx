import { Button } from '@mantine/core';
import { Plus, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { DialogButton } from '../../components/DialogButton';
import { MemberDialog } from './MemberDialog';

export function AddMemberButtons({ variant }: { variant: 'primary' | 'secondary' }): ReactNode {
  return (
    <>
      <Button component={Link} to="/members/import" leftSection={<Upload size={18} />}>
        Import roster
      </Button>
      <DialogButton
        variant={variant}
        leftSection={<Plus size={20} />}
        renderDialog={(onClose) => <MemberDialog onClose={onClose} />}
      >
        Add member
      </DialogButton>
    </>
  );
}
