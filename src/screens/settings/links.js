export default {
  tools: [{icon: 'cog-outline', title: 'settings.title', screen: 'Settings'}],
};
