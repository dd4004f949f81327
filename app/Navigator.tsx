import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef, type ReactElement } from 'react';

import { hideToast } from '@/components/common/ToastHost';
import { renderPlaybackLayout } from '@/components/speech/PlaybackLayout';
import { ActiveReaderContext, type ActiveReaderRef } from '@/context/ActiveReaderContext';
import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { ReaderTarget } from '@/domain/reader/position';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useScanLocationRefresh } from '@/hooks/useScanLocationRefresh';
import { writeLaunchSnapshot } from '@/services/storage/launchSnapshot';

import { AboutScreen } from './AboutScreen';
import { AddScanScreen } from './AddScanScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { ArrangeSectionsScreen } from './ArrangeSectionsScreen';
import { BackupScreen } from './BackupScreen';
import { BookDetailScreen } from './BookDetailScreen';
import { BookmarkScreen } from './BookmarkScreen';
import { BrailleScreen } from './BrailleScreen';
import { CaptureScreen } from './CaptureScreen';
import { CategoryScreen } from './CategoryScreen';
import { CycleEditorScreen } from './CycleEditorScreen';
import { CyclesScreen } from './CyclesScreen';
import { DailyScreen } from './DailyScreen';
import { DailySettingsScreen } from './DailySettingsScreen';
import { DisplaySetupScreen } from './DisplaySetupScreen';
import { ExportScreen } from './ExportScreen';
import { GoToParagraphScreen } from './GoToParagraphScreen';
import { HistoryScreen } from './HistoryScreen';
import { ItemMenuScreen } from './ItemMenuScreen';
import { KeyCaptureScreen } from './KeyCaptureScreen';
import { KeysScreen } from './KeysScreen';
import { LanguageScreen } from './LanguageScreen';
import { LayerPickerScreen } from './LayerPickerScreen';
import { LibraryScreen } from './LibraryScreen';
import { LicenseScreen } from './LicenseScreen';
import { ListeningScreen } from './ListeningScreen';
import { MoveScreen } from './MoveScreen';
import { PortionScreen } from './PortionScreen';
import { PrayerBookScreen } from './PrayerBookScreen';
import { ReaderMenuScreen } from './ReaderMenuScreen';
import { ReaderScreen } from './ReaderScreen';
import { RenameScreen } from './RenameScreen';
import { RestoreArrangementScreen } from './RestoreArrangementScreen';
import { RestoredScreen } from './RestoredScreen';
import type { RouteParams } from './routes';
import { ScanBlockScreen } from './ScanBlockScreen';
import { ScanReviewScreen } from './ScanReviewScreen';
import { ScreenBoundary } from './ScreenBoundary';
import { SearchScreen } from './SearchScreen';
import { SendScanScreen } from './SendScanScreen';
import { SettingsScreen } from './SettingsScreen';
import { ShortcutsScreen } from './ShortcutsScreen';
import { SpeechSettingsScreen } from './SpeechSettingsScreen';
import { StorageScreen } from './StorageScreen';
import { TypefaceScreen } from './TypefaceScreen';
import { useAppCommands } from './useAppCommands';
import { usePublisherDownloads } from './usePublisherDownloads';
import { VoiceLicenseScreen } from './VoiceLicenseScreen';

const Stack = createNativeStackNavigator<RouteParams>();

export type InitialRoute = { name: 'Reader'; params: { target: ReaderTarget } } | { name: 'Restored' };

/** Opens on `initialRoute`, with Library behind it. */
export function Navigator({ initialRoute }: { initialRoute: InitialRoute | undefined }): ReactElement {
  const { colors, direction, isDark } = useTheme();
  const { t } = useLocalization();
  const { keyValueStore } = useServices();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const activeReaderRef: ActiveReaderRef = useRef(null);
  useAppCommands(navigationRef, activeReaderRef);
  usePublisherDownloads(navigationRef);
  useScanLocationRefresh();

  function handleStateChange(state: NavigationState | undefined): void {
    // A toast must never follow the user into the Reader.
    hideToast();
    void writeLaunchSnapshot(keyValueStore, 'isReaderOpen', state?.routes.at(-1)?.name === 'Reader');
  }

  return (
    <ActiveReaderContext value={activeReaderRef}>
      <NavigationContainer
        ref={navigationRef}
        direction={direction}
        theme={{
          ...DefaultTheme,
          dark: isDark,
          colors: { ...DefaultTheme.colors, background: colors.background },
        }}
        initialState={initialRoute && { routes: [{ name: 'Library' }, initialRoute] }}
        onStateChange={handleStateChange}
      >
        <Stack.Navigator
          screenLayout={(props) => <ScreenBoundary>{renderPlaybackLayout(props)}</ScreenBoundary>}
          screenOptions={{
            headerShown: false,
            title: t('common.appName'),
            animation: isMotionReduced ? 'none' : 'default',
          }}
        >
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="Category" component={CategoryScreen} />
          <Stack.Screen name="BookDetail" component={BookDetailScreen} />
          {/* A swipe across the page turns the section, so only the screen's edge goes back. */}
          <Stack.Screen
            name="Reader"
            component={ReaderScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="Typeface" component={TypefaceScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="License" component={LicenseScreen} />
          <Stack.Screen name="Cycles" component={CyclesScreen} />
          <Stack.Screen name="CycleEditor" component={CycleEditorScreen} />
          <Stack.Screen name="LayerPicker" component={LayerPickerScreen} />
          <Stack.Screen name="Braille" component={BrailleScreen} />
          <Stack.Screen name="DisplaySetup" component={DisplaySetupScreen} />
          <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
          <Stack.Screen name="Keys" component={KeysScreen} />
          <Stack.Screen name="KeyCapture" component={KeyCaptureScreen} />
          <Stack.Screen name="ReaderMenu" component={ReaderMenuScreen} />
          <Stack.Screen name="GoToParagraph" component={GoToParagraphScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Bookmark" component={BookmarkScreen} />
          <Stack.Screen name="SpeechSettings" component={SpeechSettingsScreen} />
          <Stack.Screen name="VoiceLicense" component={VoiceLicenseScreen} />
          <Stack.Screen name="Listening" component={ListeningScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Restored" component={RestoredScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Storage" component={StorageScreen} />
          <Stack.Screen name="ItemMenu" component={ItemMenuScreen} />
          <Stack.Screen name="Rename" component={RenameScreen} />
          <Stack.Screen name="Move" component={MoveScreen} />
          <Stack.Screen name="ArrangeSections" component={ArrangeSectionsScreen} />
          <Stack.Screen name="RestoreArrangement" component={RestoreArrangementScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Daily" component={DailyScreen} />
          <Stack.Screen name="DailySettings" component={DailySettingsScreen} />
          <Stack.Screen name="Portion" component={PortionScreen} />
          <Stack.Screen name="PrayerBook" component={PrayerBookScreen} />
          <Stack.Screen name="AddScan" component={AddScanScreen} />
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="ScanReview" component={ScanReviewScreen} />
          <Stack.Screen name="ScanBlock" component={ScanBlockScreen} />
          <Stack.Screen name="SendScan" component={SendScanScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ActiveReaderContext>
  );
}
