// `npm run ios` installs the pods first, when they are missing or out of date.
module.exports = { project: { ios: { automaticPodsInstallation: true } } };
