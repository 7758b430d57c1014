import type { FeatureRoutes } from '@/navigation';

export const jobRoutes: FeatureRoutes = {
  stackScreens: [
    { name: 'ActiveJob', getComponent: () => require('./ActiveJobScreen').ActiveJobScreen },
    { name: 'CourierJob', getComponent: () => require('./CourierJobScreen').CourierJobScreen },
    {
      name: 'SubstituteEditor',
      getComponent: () => require('./SubstituteEditorScreen').SubstituteEditorScreen,
    },
    { name: 'CapRaise', getComponent: () => require('./CapRaiseScreen').CapRaiseScreen },
    {
      name: 'ReceiptUpload',
      getComponent: () => require('./ReceiptUploadScreen').ReceiptUploadScreen,
    },
    { name: 'Handover', getComponent: () => require('./HandoverScreen').HandoverScreen },
    {
      name: 'DeliveryCode',
      getComponent: () => require('./DeliveryCodeScreen').DeliveryCodeScreen,
    },
    { name: 'JobComplete', getComponent: () => require('./JobCompleteScreen').JobCompleteScreen },
  ],
};
