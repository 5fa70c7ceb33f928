import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** Returns the id that a form sends with its create, so that a retry after a lost response makes no duplicate. */
export function useNewRecordId(): string {
  const [id] = useState(useServices().createId);
  return id;
}
