import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ServicesContext } from '../hooks/useServices';
import { createAppServices } from '../services/appServices';

// Reads its props once, at mount.
const ServicesProvider = ({ device, apiUrl, onRetryableError, children }) => {
  const [services] = useState(() =>
    createAppServices({ device, apiUrl, onRetryableError }),
  );

  useEffect(() => {
    services.startServices();
    return () => {
      services.stopServices();
    };
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {children}
      </QueryClientProvider>
    </ServicesContext>
  );
};

export default ServicesProvider;
