import { queryClient, queryKeys } from "@/api/queryClient";
import type { StackParamList } from "@/lib/navigation";
import { usePlatformServices } from "@/services/PlatformServices";
import { isEmergencyType, isPinnedAlert, type AlertEvent, type PushData } from "@hereabouts/contract";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { Keyboard } from "react-native";
import { getEmergencyParams } from "./alertPresentation";
import { useAlertFeed } from "./hooks";

type EmergencyParams = StackParamList["Emergency"];

/** Opens the SOS view once for each open emergency and again for each of its pushes, and follows tapped pushes. */
export function useAlertNavigation(): void {
  const navigation = useNavigation();
  const { pushService } = usePlatformServices();
  const { data: alerts, dataUpdatedAt } = useAlertFeed();
  const presentedIdsRef = useRef(new Set<string>());
  const getAlertState = (alertId: string): AlertEvent["state"] | undefined =>
    alerts?.find(({ id }) => id === alertId)?.state;

  function openEmergency(params: EmergencyParams): void {
    presentedIdsRef.current.add(params.alertId);
    Keyboard.dismiss();
    navigation.navigate("Emergency", params);
  }

  function getDisplayedOpenEmergency(): EmergencyParams | null {
    const route = navigation.getState()?.routes.at(-1);
    const params = route?.name === "Emergency" ? (route.params as EmergencyParams) : null;
    return params && getAlertState(params.alertId) === "open" ? params : null;
  }

  /** Never replaces a displayed open emergency, whose Acknowledge button the user may be about to press. */
  function presentEmergency(params: EmergencyParams): void {
    if (!getDisplayedOpenEmergency()) openEmergency(params);
  }

  /** An open emergency stays above the Map, because its view may have opened unseen in the background. */
  function showAlertOnMap(alertId: string): void {
    const emergency = getDisplayedOpenEmergency();
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Map", params: { alertId } }));
    if (emergency) openEmergency(emergency);
  }

  const handleOpenedPush = useEffectEvent((push: PushData) => {
    if (push.type === "test") return;
    const { type, alertId } = push;
    if (isEmergencyType(type) || type === "acknowledgement")
      openEmergency(getEmergencyParams({ ...push, id: alertId }));
    else showAlertOnMap(alertId);
  });

  const handleReceivedPush = useEffectEvent((push: PushData) => {
    if (push.type === "test") return;
    // The stream can be dead without having been closed.
    void queryClient.invalidateQueries({ queryKey: queryKeys.alertFeed });
    if (isEmergencyType(push.type) && getAlertState(push.alertId) !== "acknowledged") {
      presentEmergency(getEmergencyParams({ ...push, id: push.alertId }));
    }
  });

  const handleFeedUpdate = useEffectEvent(() => {
    const newAlerts = alerts?.filter((alert) => isPinnedAlert(alert) && !presentedIdsRef.current.has(alert.id)) ?? [];
    // The SOS view links to the other open emergencies.
    newAlerts.forEach(({ id }) => presentedIdsRef.current.add(id));
    if (newAlerts[0]) presentEmergency(getEmergencyParams(newAlerts[0]));
  });

  useEffect(() => pushService.onOpen((push) => handleOpenedPush(push)), [pushService]);
  useEffect(() => pushService.onReceive((push) => handleReceivedPush(push)), [pushService]);
  useEffect(() => {
    // A saved feed has dataUpdatedAt 0, and its emergencies may have been acknowledged since.
    if (dataUpdatedAt > 0) handleFeedUpdate();
  }, [alerts, dataUpdatedAt]);
}
