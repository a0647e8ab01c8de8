import type { NoticeTone } from '@/theme/noticeTones';
import { type Plan, PLAN_NAMES } from '@/core/document/plans/features';
import type { BillingFailure } from '@/services/billing/BillingService';
import type { BillingActivity } from '@/stores/planStore';
import { describeLimit } from './planDescriptions';

export interface ActivityNotice {
  tone: NoticeTone;
  title: string;
  message: string;
  canRetry?: boolean;
}

const FAILURE_MESSAGES: Record<BillingFailure, string> = {
  unreachable: 'The store could not be reached. Check your internet connection.',
  unavailable: 'This purchase is not available. Check that you are signed in to the store.',
  refused: 'The store declined it. Check your payment method.',
  alreadyOwned: 'The store says that you already own it. Tap Restore purchases.',
  cancelled: 'It was canceled.',
};

/** Undefined while there is nothing to tell: the buttons show their own progress. */
export function describeActivity(
  activity: BillingActivity,
  currentPlan: Plan
): ActivityNotice | undefined {
  switch (activity.status) {
    case 'idle':
    case 'purchasing':
    case 'restoring':
      return undefined;
    case 'purchased':
      return {
        tone: 'success',
        title: `${PLAN_NAMES[activity.plan]} is unlocked`,
        message: 'Thank you. It is yours on every device with this store account.',
      };
    case 'pending':
      return {
        tone: 'info',
        title: 'Waiting for approval',
        message: `${PLAN_NAMES[activity.plan]} unlocks by itself when the payment is approved.`,
      };
    case 'timedOut':
      return {
        tone: 'warning',
        title: 'The store has not answered yet',
        message: 'If the purchase goes through, it unlocks by itself. You can’t be charged twice.',
        canRetry: true,
      };
    case 'purchaseFailed':
      return {
        tone: 'error',
        title: 'The purchase did not go through',
        message: `${FAILURE_MESSAGES[activity.reason]} Your plan is unchanged.`,
        canRetry: activity.reason !== 'alreadyOwned',
      };
    case 'restoreTimedOut':
      return {
        tone: 'warning',
        title: 'The store has not answered yet',
        message:
          'Your purchases unlock by themselves when it does. Check your internet connection.',
        canRetry: true,
      };
    case 'restored':
      return {
        tone: 'success',
        title: 'Purchases restored',
        message: `You have the ${PLAN_NAMES[currentPlan]} plan, with ${describeLimit(currentPlan).toLowerCase()}.`,
      };
    case 'nothingToRestore':
      return {
        tone: 'info',
        title: 'No purchases to restore',
        message: 'Check that this device uses the store account that you bought with.',
      };
    case 'restoreFailed':
      return {
        tone: 'error',
        title: 'Purchases could not be restored',
        message: `${FAILURE_MESSAGES.unreachable} Your plan is unchanged.`,
        canRetry: true,
      };
  }
}
