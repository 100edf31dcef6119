import NetInfo from '@react-native-community/netinfo';

// Sync finds out for itself whether our server answers, so no third party is pinged.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  watch: (onChange) => NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
};
