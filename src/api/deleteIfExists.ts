import { isNotFoundError } from './ApiError';
import { apiClient } from './client';

/** A 404 is a success: another device, or an attempt whose response was lost, deleted `path`. */
export async function deleteIfExists(path: string): Promise<void> {
  await apiClient.delete(path).catch((error) => {
    if (!isNotFoundError(error)) throw error;
  });
}
