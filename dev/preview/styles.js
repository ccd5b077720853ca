import { StyleSheet } from 'react-native';

const TOP_INSET = 'env(safe-area-inset-top)';
const BOTTOM_INSET = 'env(safe-area-inset-bottom)';

export default StyleSheet.create({
  // A covered screen keeps its layout and scroll position, as on a phone.
  screen: { inset: 0, position: 'absolute' },
  hidden: { visibility: 'hidden' },
  content: { flex: 1 },
  topBar: { alignItems: 'center', flexDirection: 'row', paddingRight: 48, paddingTop: TOP_INSET, zIndex: 1 },
  backButton: { alignItems: 'center', height: 48, justifyContent: 'center', width: 48 },
  title: { flex: 1, textAlign: 'center' },
  tabBar: {
    borderTopColor: 'rgba(128, 128, 128, 0.25)',
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingBottom: BOTTOM_INSET
  },
  tab: { alignItems: 'center', flex: 1, gap: 2, height: 52, justifyContent: 'center' },
  tabIcon: { height: 24, width: 24 },
  tabLabel: { fontSize: 11 }
});
