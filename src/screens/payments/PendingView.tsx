import { useState } from 'react';

import type { Payment } from '../../services/api/models';
import { CancelChargeSheet } from './CancelChargeSheet';
import { LinkView } from './LinkView';
import { QrView } from './QrView';

interface PendingViewProps {
  payment: Payment;
  initialView?: 'qr' | 'link';
}

export const PendingView = ({
  payment,
  initialView = payment.method === 'link' ? 'link' : 'qr',
}: PendingViewProps) => {
  const [view, setView] = useState(initialView);
  const [isCancelOpen, setIsCancelOpen] = useState(false);
  const viewProps = { payment, onCancel: () => setIsCancelOpen(true) };

  return (
    <>
      {view === 'qr' ? (
        <QrView {...viewProps} onLinkSent={() => setView('link')} />
      ) : (
        <LinkView {...viewProps} onShowQr={() => setView('qr')} />
      )}
      <CancelChargeSheet
        paymentId={payment.id}
        isOpen={isCancelOpen}
        onClose={() => setIsCancelOpen(false)}
      />
    </>
  );
};
