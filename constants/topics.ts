import type { IconName } from "@/components/ui/icon";
import type { ColorScheme } from "@/constants/theme";
import type { TopicKey } from "@/store/api/generated";

export type TopicColors = { text: string; tint: string };

type Topic = { icon: IconName } & Record<ColorScheme, TopicColors>;

export const TOPICS: Record<TopicKey, Topic> = {
  history: {
    icon: "hourglass",
    light: { text: "#9A4A0B", tint: "#FDF0DF" },
    dark: { text: "#FBBF77", tint: "#3D2A17" },
  },
  science: {
    icon: "flask",
    light: { text: "#1D4ED8", tint: "#E8F1FE" },
    dark: { text: "#93C5FD", tint: "#1C2C47" },
  },
  arts_culture: {
    icon: "color-palette",
    light: { text: "#BE185D", tint: "#FDECF4" },
    dark: { text: "#F9A8D4", tint: "#421F32" },
  },
  psychology: {
    icon: "bulb",
    light: { text: "#6D28D9", tint: "#F1ECFE" },
    dark: { text: "#C4B5FD", tint: "#30244D" },
  },
  health: {
    icon: "heart",
    light: { text: "#BE123C", tint: "#FFECEE" },
    dark: { text: "#FDA4AF", tint: "#441F26" },
  },
  nature: {
    icon: "leaf",
    light: { text: "#087A43", tint: "#E7F6EE" },
    dark: { text: "#6EE7A0", tint: "#1B3527" },
  },
  space: {
    icon: "planet",
    light: { text: "#4338CA", tint: "#ECEDFE" },
    dark: { text: "#A5B4FC", tint: "#26284F" },
  },
  geography: {
    icon: "earth",
    light: { text: "#0E7490", tint: "#E3F6FB" },
    dark: { text: "#67E8F9", tint: "#15353E" },
  },
  technology: {
    icon: "hardware-chip",
    light: { text: "#334155", tint: "#EEF1F4" },
    dark: { text: "#CBD5E1", tint: "#2B323D" },
  },
  philosophy: {
    icon: "library",
    light: { text: "#86198F", tint: "#FBEBFD" },
    dark: { text: "#F0ABFC", tint: "#3C2042" },
  },
  economics: {
    icon: "trending-up",
    light: { text: "#4D6B0C", tint: "#F1F8DF" },
    dark: { text: "#BEF264", tint: "#2C3617" },
  },
  language: {
    icon: "language",
    light: { text: "#B93C0B", tint: "#FFEFE5" },
    dark: { text: "#FDBA8C", tint: "#432617" },
  },
};

export const TOPIC_KEYS = Object.keys(TOPICS) as TopicKey[];
