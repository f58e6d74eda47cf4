"""The sample kits. Every name is invented."""

from .model import KitSpecification, Palette

BODY = ("Head", "Torso", "Right Arm", "Left Arm", "Waist", "Right Leg", "Left Leg")
SMALL_BODY = ("Head", "Torso", "Arms", "Legs")
FRAMED_BODY = (
    *("Head Frame", "Chest Frame", "Cockpit", "Waist Frame"),
    *(
        f"{side} {limb}"
        for limb in (
            "Shoulder",
            "Arm Frame",
            "Hand",
            "Leg Frame",
            "Foot",
            "Arm Armour",
            "Leg Armour",
        )
        for side in ("Right", "Left")
    ),
    *("Head Armour", "Chest Armour", "Skirt Armour", "Backpack"),
)

SPECIFICATIONS = (
    KitSpecification(
        "Bastion Prime", "PG", "1/60", Palette("Light grey", "Red", "Black", "Gold"), 33,
        (*FRAMED_BODY, "Right Cannon", "Left Cannon", "Right Thruster", "Left Thruster",
         "Tower Shield", "Siege Rifle", "War Hammer", "Pilot Figure", "Display Base"),
        ("バスティオン・プライム",),
    ),
    KitSpecification(
        "Halcyon Mk-II", "MG", "1/100", Palette("White", "Blue", "Red", "Yellow"), 12,
        (*BODY, "Backpack", "Shield", "Rifle", "Sabre", "Display Base"),
        ("ハルシオン Mk-II",),
    ),
    KitSpecification(
        "Halcyon Mk-I", "HG", "1/144", Palette("White", "Teal", "Orange", "Yellow"), 8,
        (*BODY, "Backpack", "Rifle"),
        ("ハルシオン Mk-I",),
    ),
    KitSpecification(
        "Pocket Halcyon", "SD", None, Palette("White", "Blue", "Red", "Yellow"), 6,
        (*SMALL_BODY, "Backpack", "Shield"),
        ("ポケットハルシオン",),
    ),
    KitSpecification(
        "Vesper Lancer", "RG", "1/144", Palette("White", "Purple", "Navy", "Gold"), 11,
        (*BODY, "Backpack", "Lance", "Buckler"),
        ("ヴェスパーランサー",),
    ),
    KitSpecification(
        "Ironwood Sentinel", "HG", "1/144", Palette("Green", "Dark grey", "Brown", "Yellow"), 7,
        (*BODY, "Halberd"),
    ),
    KitSpecification(
        "Cinder Jackal", "HG", "1/144", Palette("Black", "Orange", "Red", "Silver"), 7,
        (*BODY, "Twin Claws"),
        ("シンダージャッカル",),
    ),
    KitSpecification(
        "Dune Surveyor", "HG", "1/144", Palette("Tan", "Brown", "Teal", "Orange"), 8,
        (*BODY, "Sensor Mast", "Drill"),
    ),
    KitSpecification(
        "Étoile Corsair", "RG", "1/144", Palette("White", "Pink", "Purple", "Silver"), 12,
        (*BODY, "Right Wing", "Left Wing", "Cutlass"),
        ("エトワールコルセア",),
    ),
    KitSpecification(
        "Tidebreaker Type-9", "MG", "1/100", Palette("Navy", "Teal", "White", "Orange"), 14,
        (*BODY, "Ballast Pack", "Right Turbine", "Left Turbine", "Harpoon"),
        ("タイドブレイカー九式",),
    ),
    KitSpecification(
        "Little Ember Ronin", "SD", None, Palette("Red", "Black", "White", "Gold"), 6,
        (*SMALL_BODY, "Sword"),
    ),
    KitSpecification(
        "Dockhand Loader", "Other", "1/72", Palette("Yellow", "Dark grey", "Orange", "White"), 6,
        (*SMALL_BODY, "Crane", "Cargo Crate"),
    ),
)  # fmt: skip

# Parts that the end-to-end tests rely on: by catalog id and section, the steps as
# (runner code, part number, quantity).
FIXED_STEPS = {
    ("mg-halcyon-mk-ii", "Right Leg"): (
        (("A", 7, 2), ("A", 3, 1), ("B", 2, 2), ("B", 14, 1)),
        (("A", 12, 1), ("B", 15, 4), ("B", 21, 1)),
    ),
    ("mg-halcyon-mk-ii", "Left Leg"): (
        (("A", 8, 2), ("A", 4, 1), ("B", 3, 2), ("B", 16, 1)),
        (("A", 13, 1), ("B", 15, 4), ("B", 22, 1)),
    ),
}
