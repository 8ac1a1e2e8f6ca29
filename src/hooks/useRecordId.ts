import { useState } from 'react';
import { useServiceContext } from '../store/ServicesContext';

/** Returns `existingId`, or one new id for the life of a form, so a repeated save adds one record. */
export function useRecordId(existingId: string | undefined): string {
  const { generateId } = useServiceContext().dependencies;
  return useState(() => existingId ?? generateId())[0];
}
