export default {
  tools: [{icon: 'file-edit-outline', title: 'outbox.title', screen: 'Drafts'}],
};
