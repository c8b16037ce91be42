import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient, isNotFoundError, type Schemas } from '@/api';
import { adKeys, getAdPath } from '@/features/ads';
import { useServices } from '@/services/ServicesContext';
import { useToast } from '@/ui';

/** The server counts one view per viewer per day. A failure does not concern the viewer. */
export function useRecordAdView(adId: string): void {
  const { mutate: recordView } = useMutation({
    mutationFn: (id: string) => apiClient.post(`${getAdPath(id)}/view`),
  });
  useEffect(() => recordView(adId), [adId, recordView]);
}

export function useOpenWhatsAppMutation(adId: string) {
  const { linkOpener } = useServices();
  const queryClient = useQueryClient();
  const toast = useToast();

  return useMutation({
    // Returns nothing, so that the mutation cache does not hold the advertiser's number.
    async mutationFn() {
      const { data } = await apiClient.post<Schemas['WhatsappLink']>(`${getAdPath(adId)}/whatsapp`);
      await linkOpener.openWhatsAppChat(data.url);
    },
    async onError(error) {
      if (!isNotFoundError(error)) return toast.showError(error);
      await queryClient.refetchQueries({ queryKey: adKeys.detail(adId) });
    },
  });
}
