import cellphoneIcon from "@iconify-icons/mdi/cellphone";
import laptopIcon from "@iconify-icons/mdi/laptop";
import tabletIcon from "@iconify-icons/mdi/tablet";

export const DEVICE_KINDS = {
  phone: { icon: cellphoneIcon, title: "Phone", noun: "phone" },
  tablet: { icon: tabletIcon, title: "Tablet", noun: "tablet" },
  desktop: { icon: laptopIcon, title: "Computer", noun: "computer" },
};
