import { create } from 'zustand';
import { createRequestId } from '../../../utils';
import type { KeypadKey } from '../../ui';
import { applyAmountKey } from '../utils/amountEntry';

export interface CollectionDraft {
  /** Null makes a static request, whose amount the customer types. */
  amountPaise: number | null;
  note: string;
}

interface DraftState {
  amountText: string;
  note: string;
  /** Kept until the draft is edited, so that submitting it again cannot create a second request. */
  requestId: string | null;
}

/** What is typed on Collect. It is cleared only once the server has created the request. */
export const useCollectionDraft = create<DraftState>(() => ({
  amountText: '',
  note: '',
  requestId: null,
}));

export function pressAmountKey(key: KeypadKey) {
  useCollectionDraft.setState(({ amountText }) => ({
    amountText: applyAmountKey(amountText, key),
    requestId: null,
  }));
}

export function clearAmount() {
  useCollectionDraft.setState({ amountText: '', requestId: null });
}

export function setNote(note: string) {
  useCollectionDraft.setState({ note, requestId: null });
}

export function reserveRequestId(): string {
  const requestId =
    useCollectionDraft.getState().requestId ?? createRequestId();
  useCollectionDraft.setState({ requestId });
  return requestId;
}

export function clearDraft() {
  useCollectionDraft.setState(useCollectionDraft.getInitialState());
}
