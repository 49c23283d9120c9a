export default {
  targets: {
    application: {
      icon: 'file-document-outline',
      fill: 'azure',
      screen: 'Application',
    },
  },
};
