export default {targets: {application: {screen: 'Application'}}};
